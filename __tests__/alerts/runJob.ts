import { createDevServices } from '../../dev/functions/devServices';
import { alerts } from '../../functions/src/alerts';

// Runs the named job at the given time, then prints this process's time zone.
async function main([name, now]) {
  const services = createDevServices();
  await alerts.jobs[name].run(services, Number(now));
  await services.close();
  console.log(Intl.DateTimeFormat().resolvedOptions().timeZone);
}

main(process.argv.slice(2));
