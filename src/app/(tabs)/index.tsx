export { PeopleTab as default } from '@/features/people/PeopleTab';
