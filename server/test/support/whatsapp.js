/** Meta, as tests see it. `connect(app, business)` gives the business a number. */
export const startPlatform = async () => ({
  apiUrl: "http://127.0.0.1:1",
  connect: async () => ({}),
  close: async () => {},
});
