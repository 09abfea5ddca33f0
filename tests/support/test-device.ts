import { createFakePushSender } from "@/dev/fake-push-sender";
import { createApiClients } from "@/lib/api/api-clients";
import type { ImageEditor, ImagePicker } from "@/lib/device/device-services";
import { connectivityChanged } from "@/lib/store/device/device-slice";
import { sessionEnded } from "@/lib/store/session/session-slice";
import { restoreSession, signIn } from "@/lib/store/session/session-thunks";
import { type AppStore, createStore } from "@/lib/store/store";
import type { AppServices } from "@/lib/store/types";
import { STUDENT } from "@/tests/support/builders";
import { resetAudio } from "@/tests/support/fake-audio";
import { FakeFileStore } from "@/tests/support/fake-file-store";
import { FakeServer } from "@/tests/support/fake-server";
import { FakeSocketServer } from "@/tests/support/fake-socket-server";

/** A phone and its server. Everything here survives a restart of the app. */
export class TestDevice {
  readonly server: FakeServer;
  readonly socketServer = new FakeSocketServer();
  readonly fileStore = new FakeFileStore();
  readonly pushSender = createFakePushSender();
  readonly system = {
    openSettings: jest.fn(),
    setThemePreference: jest.fn(),
    setKeepAwake: jest.fn(),
  };
  readonly imagePicker: jest.Mocked<ImagePicker> = {
    takePhoto: jest.fn().mockResolvedValue(["file:///cache/camera.jpg"]),
    pickFromGallery: jest.fn().mockResolvedValue(["file:///cache/gallery.jpg"]),
    takePendingResult: jest.fn().mockResolvedValue([]),
  };
  readonly imageEditor: jest.Mocked<ImageEditor> = {
    editImage: jest
      .fn()
      .mockImplementation((uri: string) => Promise.resolve({ uri, width: 1600, height: 1200 })),
  };
  token: string | null = null;
  isOnline = true;
  isKeychainLocked = false;
  private runningStore: AppStore | undefined;

  constructor(user = STUDENT) {
    this.server = new FakeServer(user);
    resetAudio();
  }

  createServices(): AppServices {
    const clients = createApiClients("https://api.example.com");
    this.server.serve(clients.httpClient);
    const { fileStore, pushSender, system, imagePicker, imageEditor } = this;
    const saveToken = (token: string | null) => Promise.resolve(void (this.token = token));
    const tokenStore = {
      readToken: () =>
        this.isKeychainLocked
          ? Promise.reject(new Error("The keychain is locked."))
          : Promise.resolve(this.token),
      saveToken,
      deleteToken: () => saveToken(null),
    };
    return {
      ...clients,
      fileStore,
      pushSender,
      system,
      imagePicker,
      imageEditor,
      tokenStore,
      googleSignIn: null,
      DateTimePicker: () => null,
    };
  }

  /** Starts, or restarts, the app without its screens. */
  async startStore(): Promise<AppStore> {
    this.stopStore();
    const store = createStore(this.createServices());
    this.runningStore = store;
    store.dispatch(connectivityChanged(this.isOnline));
    await store.dispatch(restoreSession());
    return store;
  }

  /** Discards the app's memory and leaves storage as it is. */
  stopStore(): void {
    this.runningStore?.dispatch(sessionEnded());
  }
}

export async function createSignedInDevice(user = STUDENT): Promise<TestDevice> {
  const device = new TestDevice(user);
  await (await device.startStore()).dispatch(signIn({ token: `token-of-${user.id}`, user }));
  device.stopStore();
  return device;
}
