/** As `@@VERSION` names it. */
type Product = 'Babelfish' | 'Azure' | 'Server 2012' | 'Server 2014' | 'Simulator';

/**
 * Gives an `it` that skips its test, with the reason, on the products that lack what it needs:
 * `itExceptOn({ Babelfish: 'has no jobs' })('lists the jobs', …)`.
 */
export function itExceptOn(reasons: Partial<Record<Product, string>>) {
  return (name: string, test: () => Promise<void>) => {
    const gap = Object.entries(reasons).find(([product]) => process.env.CULVERT_TEST_SERVER_VERSION.includes(product));
    if (gap) it.skip(`${name} (${gap.join(' ')})`, test);
    else it(name, test);
  };
}
