export const browserPrinter = {};
