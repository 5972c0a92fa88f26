export { distinctNames } from '@core/results/distinctNames';
