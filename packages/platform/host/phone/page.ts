import { serveOverBridge } from "../bridge/page-end";

// A page loaded from file:// can start a worker only from a blob, so the worker's code is inside the page.
const workerCode = document.getElementById("worker")!.textContent!;
const workerUrl = URL.createObjectURL(new Blob([workerCode], { type: "text/javascript" }));

serveOverBridge({ createWorker: () => new Worker(workerUrl) });
