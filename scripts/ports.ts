export const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
