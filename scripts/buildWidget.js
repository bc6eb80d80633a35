export const buildWidget = async () => {};
