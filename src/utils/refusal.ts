/** Input that Thrum will not take. Its message is written for the user; no other error's is. */
export class Refusal extends Error {
  name = 'Refusal';
}

export function messageFor(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
