package app

import (
	"cmp"
	"context"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
)

// wireServices sets a.Services and a.jobs, and starts the background work.
func (a *App) wireServices(ctx context.Context, options Options) error {
	db, logger, now := a.database, options.Logger, options.Now
	epoch, err := db.Read(ctx).GetEpoch()
	if err != nil {
		return err
	}
	sessions := &services.Sessions{Database: db, Sockets: a.hub, Secret: options.Secret, Now: now}
	signIn := &services.SignIn{
		Database: db, Sessions: sessions, Mailer: options.Mailer, Logger: logger,
		Secret: options.Secret, Now: now, GenerateCode: options.GenerateCode,
	}
	links := services.InviteLinks{PublicURL: options.PublicURL, Secret: options.Secret}
	invites := &services.Invites{Database: db, Sockets: a.hub, Links: links, Revocations: options.RevocationLog, Now: now, StartDelivery: a.deliveryWorker.signal}
	notifier := &services.Notifier{Database: db, Links: links, Mailer: options.Mailer, SMSSender: options.SMSSender, PushSenders: options.PushSenders}
	delivery := &services.InviteDelivery{Invites: invites, Notifier: notifier, Logger: logger}
	writer := &services.RecordWriter{Invites: invites, Limits: cmp.Or(options.AccountLimits, services.DefaultAccountLimits)}
	subscriptions := &services.Subscriptions{Database: db, Stores: options.Stores, Logger: logger, Now: now}
	files := &services.StoredFiles{Database: db, Store: options.ObjectStore, Now: now}
	deletion := &services.AccountDeletion{Database: db, SignIn: signIn, Invites: invites, Files: files, Sockets: a.hub, Logger: logger, Now: now}

	a.Services = routes.Services{
		SignIn:          signIn,
		Sessions:        sessions,
		Records:         &services.Records{Database: db, Writer: writer, Epoch: epoch, Now: now},
		Invites:         invites,
		ReceivedInvites: &services.ReceivedInvites{Invites: invites},
		SupportRequests: &services.SupportRequests{Invites: invites, Notifier: notifier, Logger: logger},
		Subscriptions:   subscriptions,
		Exports:         &services.Exports{Database: db, Files: files, Logger: logger, Now: now},
		Imports:         &services.Imports{Database: db, Writer: writer, Files: files, Logger: logger, Now: now},
		AccountDeletion: deletion,
		Sockets:         a.hub,
		Features: api.Features{
			Companion: options.CompanionModel != nil, Stores: subscriptions.ListOffers(), Channels: notifier.ListChannels(),
			TermsURL: options.TermsURL, PrivacyURL: options.PrivacyURL,
		},
		CheckHealth: func(ctx context.Context) error {
			_, err := db.Read(ctx).GetEpoch()
			return err
		},
	}
	a.jobs = []job{
		delivery.DeliverDue,
		subscriptions.RecheckDue,
		signIn.DeleteExpiredCodes,
		sessions.DeleteExpired,
		func(ctx context.Context) error { return services.DeleteExpiredQuotaUses(ctx, db, now()) },
		files.DeleteExpired,
		deletion.CleanUpFiles,
		db.TruncateLog,
	}
	a.deliveryWorker.start(ctx, func(ctx context.Context) { a.runJob(ctx, delivery.DeliverDue) })
	return a.hub.Listen(sessions, &services.Companion{Database: db, Model: options.CompanionModel, Logger: logger, Now: now}, logger)
}
