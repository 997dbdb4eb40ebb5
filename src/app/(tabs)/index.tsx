export { PeopleTab as default } from '@/features/shell/PersonTabs';
