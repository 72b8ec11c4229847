/** Installs the service worker that opens the app offline, and tells when it holds a newer one. */
export function watchForReleases(onReady: (install: () => void) => void): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers) return;
  const install = () => location.reload();
  // It fails without signal, and is tried again whenever the app comes back into view.
  const check = () =>
    workers
      .register('/sw.js')
      .then((worker) => worker.update())
      .catch(() => {});

  let hadRelease = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    // Once a person has started on something, a reload is theirs to choose.
    const isUntouched = navigator.userActivation?.hasBeenActive === false;
    if (hadRelease && isUntouched) install();
    else if (hadRelease) onReady(install);
    hadRelease = true;
  });
  document.addEventListener('visibilitychange', () => !document.hidden && check());
  void check();
}
