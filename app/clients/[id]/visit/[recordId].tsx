export { VisitEditorScreen as default } from '@/feature/visits/VisitEditorScreen';
