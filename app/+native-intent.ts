export { redirectSystemPath } from '@/src/app/openWith';
