import "@/global.css";
import "@/dev/browser/preview.css";

import { App } from "@/app/app";
import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { DevPanel } from "@/dev/dev-panel";
import { createDevServices } from "@/dev/dev-services";

const servicesPromise = createDevServices();

function DevApp() {
  return (
    <App services={use(servicesPromise)}>
      <DevPanel />
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
