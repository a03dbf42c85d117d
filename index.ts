import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./app/app";
import { startApp } from "./app/start";
import { createAppStore } from "./packages/store/store";

const store = createAppStore();
const started = startApp(store);

registerRootComponent(() => createElement(App, { store, started }));
