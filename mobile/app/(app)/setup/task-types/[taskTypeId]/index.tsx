export { TaskTypeForm as default } from '@/components/setup/taskTypes/TaskTypeForm';
