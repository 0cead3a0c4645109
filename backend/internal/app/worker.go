package app

import (
	"context"
	"sync"
)

// worker runs a task in the background after each signal. Signals during a run cause one more run.
type worker struct {
	signals chan struct{}
	cancel  context.CancelFunc
	running sync.WaitGroup
}

func newWorker() *worker {
	return &worker{signals: make(chan struct{}, 1), cancel: func() {}}
}

func (w *worker) start(ctx context.Context, task func(ctx context.Context)) {
	ctx, w.cancel = context.WithCancel(ctx)
	w.running.Go(func() {
		for {
			select {
			case <-ctx.Done():
				return
			case <-w.signals:
				task(ctx)
			}
		}
	})
}

// signal never blocks.
func (w *worker) signal() {
	select {
	case w.signals <- struct{}{}:
	default:
	}
}

// stop cancels the task and waits for it to return.
func (w *worker) stop() {
	w.cancel()
	w.running.Wait()
}
