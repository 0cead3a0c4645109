package fakes

import (
	"io"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/services"
)

// Systems holds the fakes that keep state.
type Systems struct {
	Clock         *Clock
	Outbox        *Outbox
	StoreVerifier *StoreVerifier
	ObjectStore   *ObjectStore
}

// NewSystems returns fakes whose outbox prints to output.
func NewSystems(output io.Writer) Systems {
	clock := &Clock{}
	return Systems{Clock: clock, Outbox: &Outbox{Output: output}, StoreVerifier: &StoreVerifier{Clock: clock}, ObjectStore: &ObjectStore{}}
}

// AddTo sets the clock and every outside system of options to a fake.
func (s Systems) AddTo(options *app.Options) {
	pushSender := PushSender{Outbox: s.Outbox}
	store := services.Store{Verifier: s.StoreVerifier, ProductID: ProductID}
	options.Now = s.Clock.Now
	options.Mailer = Mailer{Outbox: s.Outbox}
	options.SMSSender = s.Outbox.SendSMS
	options.PushSenders = map[api.Platform]services.PushSender{api.PlatformIos: pushSender, api.PlatformAndroid: pushSender}
	options.Stores = map[api.Store]services.Store{api.StoreApple: store, api.StoreGoogle: store}
	options.CompanionModel = CompanionModel{}
	options.ObjectStore = s.ObjectStore
}
