package main

import (
	"context"
	"errors"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/billing"
	"evenkeel/backend/internal/companion"
	"evenkeel/backend/internal/config"
	"evenkeel/backend/internal/mail"
	"evenkeel/backend/internal/notify"
	"evenkeel/backend/internal/objectstore"
	"evenkeel/backend/internal/services"
)

// addOutsideSystems sets a client in options for each configured system. The error names every invalid setting.
func addOutsideSystems(options *app.Options, settings *config.Config) error {
	var mailError, companionError, storageError error
	options.Mailer, mailError = mail.NewSMTPMailer(settings.SMTP)
	if settings.Companion.IsConfigured() {
		options.CompanionModel, companionError = companion.NewClient(settings.Companion)
	}
	if settings.ObjectStore.IsConfigured() {
		options.ObjectStore, storageError = objectstore.NewS3Store(settings.ObjectStore)
	}
	return errors.Join(mailError, companionError, storageError, addChannels(options, settings), addStores(options, settings))
}

func addChannels(options *app.Options, settings *config.Config) error {
	var apnsError, fcmError error
	options.PushSenders = map[api.Platform]services.PushSender{}
	if settings.APNs.IsConfigured() {
		options.PushSenders[api.PlatformIos], apnsError = notify.NewAPNsClient(settings.APNs, options.Now)
	}
	if settings.FCM.IsConfigured() {
		options.PushSenders[api.PlatformAndroid], fcmError = notify.NewFCMClient(settings.FCM, options.Now)
	}
	if !settings.Kannel.IsConfigured() {
		return errors.Join(apnsError, fcmError)
	}
	client, kannelError := notify.NewKannelClient(settings.Kannel, options.Now)
	options.SMSSender = func(ctx context.Context, phoneNumber, _, text string) error {
		return client.Send(ctx, phoneNumber, text)
	}
	return errors.Join(apnsError, fcmError, kannelError)
}

func addStores(options *app.Options, settings *config.Config) (storeErrors error) {
	options.Stores = map[api.Store]services.Store{}
	if settings.AppStore.IsConfigured() {
		verifier, err := billing.NewAppStoreVerifier(settings.AppStore, options.Now)
		options.Stores[api.StoreApple] = services.Store{Verifier: verifier, ProductID: settings.AppStore.ProductID}
		storeErrors = errors.Join(storeErrors, err)
	}
	if settings.Play.IsConfigured() {
		verifier, err := billing.NewPlayVerifier(settings.Play, options.Now)
		options.Stores[api.StoreGoogle] = services.Store{Verifier: verifier, ProductID: settings.Play.ProductID}
		storeErrors = errors.Join(storeErrors, err)
	}
	return storeErrors
}
