import { Problem } from '@safety/core/problem';

/** Per process. It bounds the disk space and memory that uploads can take. */
export const MAX_RUNNING_IMPORTS = { total: 8, perOrg: 3 };

interface RunningImport {
  orgId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** The uploads that this process is receiving or importing. */
export class RunningImports {
  readonly #imports = new Set<RunningImport>();

  async runImport(orgId: string, work: (controller: AbortController) => Promise<void>): Promise<void> {
    const orgCount = [...this.#imports].filter((running) => running.orgId === orgId).length;
    if (orgCount >= MAX_RUNNING_IMPORTS.perOrg || this.#imports.size >= MAX_RUNNING_IMPORTS.total)
      throw new Problem('rate_limited', 'Too many imports are running. Try again when one has finished.');
    const controller = new AbortController();
    const running = { orgId, controller, completion: work(controller) };
    this.#imports.add(running);
    await running.completion.finally(() => this.#imports.delete(running));
  }

  async abortAll(): Promise<void> {
    for (const { controller } of this.#imports)
      controller.abort(new Problem('unavailable', 'The server is restarting.'));
    await Promise.allSettled([...this.#imports].map(({ completion }) => completion));
  }
}
