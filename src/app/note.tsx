export { NoteScreen as default } from '@/features/people/NoteScreen';
