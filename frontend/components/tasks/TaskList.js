import { ListCard } from '../Card';
import { TaskRow } from './TaskRow';

/** A short list of open tasks. It is not virtualized. children are further rows. */
export function TaskList({ tasks, children }) {
  return (
    <ListCard>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {children}
    </ListCard>
  );
}
