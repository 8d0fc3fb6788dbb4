/**
 * Records every request of a browser context, its workers' included, and whatever the content
 * security policy had to block. Call it before the first `goto`.
 */
export async function recordTraffic(context, baseURL) {
  const requests = [];
  const blocked = [];
  const policies = [];
  context.on('request', (request) => {
    if (/^(blob|data):/.test(request.url())) return;
    const { origin, pathname } = new URL(request.url());
    requests.push({
      origin,
      call: `${request.method()} ${pathname}`,
      isApi: request.method() !== 'GET' || 'authorization' in request.headers(),
      body: request.postData(),
      text: [request.url(), JSON.stringify(request.headers()), request.postData()].join('\n'),
    });
  });
  context.on('response', (response) => {
    if (response.request().resourceType() !== 'document') return;
    policies.push({ url: response.url(), policy: response.headers()['content-security-policy'] });
  });
  context.on('page', watchSockets);
  context.pages().forEach(watchSockets);
  function watchSockets(page) {
    page.on('websocket', (socket) => blocked.push(`a socket to ${socket.url()}`));
  }
  await context.exposeFunction('reportBlocked', (what) => blocked.push(what));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => window.reportBlocked(event.blockedURI)),
  );

  return {
    requests,
    apiCalls: () => requests.filter(({ isApi }) => isApi).map(({ call }) => call),
    eventBodies: () =>
      requests.filter(({ call }) => call === 'POST /events').map(({ body }) => body),
    /** `markers` are words that were typed into the app. */
    async violations(markers) {
      return [
        ...requests
          .filter(({ origin }) => origin !== new URL(baseURL).origin)
          .map(({ origin }) => `Another origin: ${origin}`),
        ...markers
          .filter((marker) => requests.some(({ text }) => text.toLowerCase().includes(marker)))
          .map((marker) => `Sent: ${marker}`),
        ...blocked.map((what) => `Tried: ${what}`),
        ...policies
          .filter(
            ({ policy = '' }) => !policy.includes("default-src 'self'") || /\*|http/.test(policy),
          )
          .map(({ url }) => `No strict policy: ${new URL(url).pathname}`),
        ...(await context.cookies()).map(({ name }) => `Cookie: ${name}`),
      ];
    },
  };
}
