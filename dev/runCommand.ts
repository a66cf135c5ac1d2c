import type { Services } from "@/services/services";
import { loadPersistedStores } from "@/store/persistence";

type Command = (services: Services, argument?: unknown) => unknown;

const commandModules = require.context("./commands");
const commands: Record<string, Command | undefined> = Object.assign(
  {},
  ...commandModules.keys().map(commandModules)
);

/** Runs the function `name` that a module in commands/ exports. Browser tests call it to set up a state. */
export async function runCommand(
  services: Services,
  name: string,
  argument?: unknown
): Promise<unknown> {
  const command = commands[name];
  if (!command) {
    throw new Error(`No module in dev/commands exports a function with name "${name}".`);
  }
  await loadPersistedStores(services.storage);
  return command(services, argument);
}
