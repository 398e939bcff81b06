package triage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"keyhop/server/internal/config"
	"keyhop/server/internal/storage"
)

// mailer tells the maintainers about new crash groups.
type mailer struct {
	client     *mail.Client
	sender     string
	recipients []string
}

func newMailer(settings config.Worker) (*mailer, error) {
	options := []mail.Option{mail.WithPort(settings.SMTPPort)}
	switch settings.SMTPSecurity {
	case config.SMTPSecurityStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.SMTPSecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.SMTPUsername != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.SMTPUsername),
			mail.WithPassword(settings.SMTPPassword))
	}

	client, err := mail.NewClient(settings.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("configure the client for SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &mailer{client: client, sender: settings.MailFrom, recipients: settings.MailTo}, nil
}

// sendGroupMail sends plain text, since anyone can submit a report.
func (mailer *mailer) sendGroupMail(ctx context.Context, group storage.CrashGroup, firstReport storage.CrashReport) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(mailer.sender), message.To(mailer.recipients...)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	message.Subject("New Keyhop crash: " + group.Title)
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(
		"Group: %d\nApp version: %s\nDevice model: %s\nReceived: %s\n\n%s\n",
		group.ID, firstReport.AppVersion, firstReport.DeviceModel,
		firstReport.ReceivedAt.UTC().Format(time.RFC3339), firstReport.StackTrace))

	if err := mailer.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
