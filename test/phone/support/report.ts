/** Hands what `compute` gives, which must fit in JSON, to `runOnHermes`. */
export async function report(compute: () => unknown): Promise<void> {
  try {
    print(JSON.stringify({ result: await compute() }));
  } catch (error) {
    print(JSON.stringify({ failure: `${error.stack}\n${error.cause?.stack ?? ''}` }));
  }
}
