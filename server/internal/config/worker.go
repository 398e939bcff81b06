package config

import (
	"errors"
	"fmt"
	"net/mail"
	"time"
)

// SMTPSecurity selects how the connection to the mail server is encrypted.
type SMTPSecurity string

// The values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS SMTPSecurity = "starttls"
	SMTPSecurityTLS      SMTPSecurity = "tls"
	SMTPSecurityNone     SMTPSecurity = "none"
)

// Worker holds the settings of the crash triage worker.
type Worker struct {
	DatabaseURL       string        `env:"DATABASE_URL,notEmpty"`
	RedisURL          string        `env:"REDIS_URL,notEmpty"`
	QueueName         string        `env:"QUEUE_NAME" envDefault:"crash-triage"`
	PollInterval      time.Duration `env:"POLL_INTERVAL" envDefault:"2s"`
	S3Bucket          string        `env:"S3_BUCKET,notEmpty"`
	S3Region          string        `env:"S3_REGION" envDefault:"us-east-1"`
	S3Endpoint        string        `env:"S3_ENDPOINT"`
	S3AccessKeyID     string        `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string        `env:"S3_SECRET_ACCESS_KEY"`
	SMTPHost          string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort          int           `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity      SMTPSecurity  `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername      string        `env:"SMTP_USERNAME"`
	SMTPPassword      string        `env:"SMTP_PASSWORD"`
	MailFrom          string        `env:"MAIL_FROM,notEmpty"`
	MailTo            []string      `env:"MAIL_TO,notEmpty"`
	MailHourlyLimit   int           `env:"MAIL_HOURLY_LIMIT" envDefault:"10"`
}

// LoadWorker reads and validates the worker's settings. Each error names its variable.
func LoadWorker() (Worker, error) {
	settings, err := parseEnvironment[Worker]()
	if err != nil {
		return Worker{}, err
	}

	problems := []error{
		validateMailAddresses("MAIL_FROM", settings.MailFrom),
		validateMailAddresses("MAIL_TO", settings.MailTo...),
		validatePositive("MAIL_HOURLY_LIMIT", settings.MailHourlyLimit),
		validatePositive("SMTP_PORT", settings.SMTPPort),
		validateSMTPSecurity(settings.SMTPSecurity),
	}
	if settings.S3Endpoint != "" {
		problems = append(problems, validateHTTPURL("S3_ENDPOINT", settings.S3Endpoint))
	}
	if (settings.S3AccessKeyID == "") != (settings.S3SecretAccessKey == "") {
		problems = append(problems, errors.New("S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together"))
	}
	if settings.PollInterval <= 0 {
		problems = append(problems, fmt.Errorf("POLL_INTERVAL must be positive, got %s", settings.PollInterval))
	}
	return settings, errors.Join(problems...)
}

func validateMailAddresses(variable string, addresses ...string) error {
	for _, address := range addresses {
		if _, err := mail.ParseAddress(address); err != nil {
			return fmt.Errorf("%s has the invalid address %q: %w", variable, address, err)
		}
	}
	return nil
}

func validateSMTPSecurity(security SMTPSecurity) error {
	switch security {
	case SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone:
		return nil
	default:
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", security)
	}
}
