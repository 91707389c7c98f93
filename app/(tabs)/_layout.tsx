export { AppTabs as default } from '@/src/app/AppTabs';
