export { TodayScreen as default } from '@/features/home/TodayScreen';
