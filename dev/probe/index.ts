import { runProbe } from './runProbe';

runProbe(process.argv.slice(2)).then(({ document, exitCode }) => {
  console.log(JSON.stringify(document));
  process.exitCode = exitCode;
});
