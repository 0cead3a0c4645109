import { ListCard } from '../Card';
import { TaskRow } from './TaskRow';

/** A short list of open tasks. It is not virtualized. */
export function TaskList({ tasks }) {
  return (
    <ListCard>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </ListCard>
  );
}
