// Starts the development server and the browser preview, and stops both together.
import { spawn } from "node:child_process";
import { createServer } from "node:net";
import concurrently from "concurrently";
import { APP_PORT, SERVER_PORT } from "./ports";
import { requireServerPackages, SERVER_DIRECTORY } from "./pythonEnvironment";

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer();
    probe.once("error", () => resolve(false));
    probe.listen(port, "127.0.0.1", () => probe.close(() => resolve(true)));
  });
}

async function requireFreePort(port: number, variableName: string): Promise<void> {
  if (!(await isPortFree(port))) {
    console.error(
      `Port ${port} is taken. Stop the program that uses it, or choose another:\n\n  ${variableName}=${port + 100} npm run dev\n`
    );
    process.exit(1);
  }
}

async function startDevelopment(): Promise<void> {
  requireServerPackages();
  await requireFreePort(SERVER_PORT, "SERVER_PORT");
  await requireFreePort(APP_PORT, "APP_PORT");
  const serverUrl = `http://localhost:${SERVER_PORT}`;
  console.log(
    `\n  App:    http://localhost:${APP_PORT}\n  Server: ${serverUrl}\n\n  Ctrl-C stops both.\n`
  );
  const { result } = concurrently(
    [
      {
        name: "server",
        command: `.venv/bin/python -m dev --port ${SERVER_PORT}`,
        cwd: SERVER_DIRECTORY,
        env: { PYTHONUNBUFFERED: "1" },
      },
      {
        name: "app",
        command: `expo start dev --port ${APP_PORT} ${process.argv.slice(2).join(" ")}`,
        env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_PUBLIC_SERVER_URL: serverUrl },
      },
    ],
    {
      killOthersOn: ["failure", "success"],
      // In the terminal's process group, uvicorn would get Ctrl-C twice and abort its shutdown.
      spawn: (command, options) => spawn(command, { ...options, detached: true, shell: true }),
    }
  );
  await result.catch(() => process.exit(1));
}

startDevelopment();
