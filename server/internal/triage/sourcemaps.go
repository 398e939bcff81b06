package triage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/go-sourcemap/sourcemap"
	"github.com/hashicorp/golang-lru/v2/expirable"

	"keyhop/server/internal/config"
)

const (
	sourceMapCacheCapacity = 4
	sourceMapCacheTTL      = 10 * time.Minute
)

// errNoSourceMap marks a failure that a retry cannot fix, unlike an unreachable bucket.
var errNoSourceMap = errors.New("no usable source map")

// sourceMapBucket reads the source map of each app version from S3.
type sourceMapBucket struct {
	client *s3.Client
	name   string
	cache  *expirable.LRU[string, *sourcemap.Consumer]
}

// loadCredentialsProvider returns the static keys of settings, or else the SDK's default chain,
// which requests credentials only when they are first needed.
func loadCredentialsProvider(ctx context.Context, settings config.Worker) (aws.CredentialsProvider, error) {
	if settings.S3AccessKeyID != "" {
		return credentials.NewStaticCredentialsProvider(settings.S3AccessKeyID, settings.S3SecretAccessKey, ""), nil
	}
	awsSettings, err := awsconfig.LoadDefaultConfig(ctx, awsconfig.WithRegion(settings.S3Region))
	if err != nil {
		return nil, fmt.Errorf("load the default AWS credential chain: %w", err)
	}
	return awsSettings.Credentials, nil
}

func newSourceMapBucket(ctx context.Context, settings config.Worker) (*sourceMapBucket, error) {
	credentialsProvider, err := loadCredentialsProvider(ctx, settings)
	if err != nil {
		return nil, err
	}
	options := s3.Options{
		Region:      settings.S3Region,
		Credentials: credentialsProvider,
		// The queue retries the whole task.
		RetryMaxAttempts: 1,
	}
	if settings.S3Endpoint != "" {
		options.BaseEndpoint = aws.String(settings.S3Endpoint)
		options.UsePathStyle = true
	}
	return &sourceMapBucket{
		client: s3.New(options),
		name:   settings.S3Bucket,
		cache:  expirable.NewLRU[string, *sourcemap.Consumer](sourceMapCacheCapacity, nil, sourceMapCacheTTL),
	}, nil
}

func (bucket *sourceMapBucket) getSourceMap(ctx context.Context, appVersion string) (*sourcemap.Consumer, error) {
	if sourceMap, ok := bucket.cache.Get(appVersion); ok {
		return sourceMap, nil
	}

	key := appVersion + "/index.android.bundle.map"
	object, err := bucket.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &bucket.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("%w: %s does not exist", errNoSourceMap, key)
	}
	if err != nil {
		return nil, fmt.Errorf("request source map %s: %w", key, err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("download source map %s: %w", key, err)
	}

	sourceMap, err := sourcemap.Parse("", content)
	if err != nil {
		return nil, fmt.Errorf("%w: parse %s: %w", errNoSourceMap, key, err)
	}
	bucket.cache.Add(appVersion, sourceMap)
	return sourceMap, nil
}
