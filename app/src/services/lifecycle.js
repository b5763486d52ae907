/** Lets services run for as long as someone is signed in, without the session knowing any of them. */
const services = [];

/** `start()` may be async. `stop({ isLeaving })` says whether the account is leaving this device for good. */
export const whileSignedIn = (service) => void services.push(service);

export async function startServices() {
  await Promise.all(services.map((service) => service.start?.()));
}

export async function stopServices(reason) {
  await Promise.allSettled(
    services.map(async (service) => service.stop?.(reason)),
  );
}
