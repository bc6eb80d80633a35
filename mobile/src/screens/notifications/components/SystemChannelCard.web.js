/** Browsers have no channels, and Notifee stays out of the web app. */
export const SystemChannelCard = () => null;
