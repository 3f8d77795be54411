// Left to itself, a browser takes a fix of any age and never gives up.
export const requestFix = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 20_000, timeout: 15_000 }),
  );
