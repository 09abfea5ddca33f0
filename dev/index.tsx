import "@/global.css";
import "@/dev/browser/preview.css";

import { createApp } from "@/app/app";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

import { DevPanel } from "@/dev/dev-panel";
import { createDevServices } from "@/dev/dev-services";

const App = lazy(async () => ({ default: createApp(await createDevServices()) }));

registerRootComponent(() => (
  <Suspense>
    <App>
      <DevPanel />
    </App>
  </Suspense>
));
