export { sectionOf, under } from '@/scripts/eval/plantedSection';
