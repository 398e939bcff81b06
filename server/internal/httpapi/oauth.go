package httpapi

import (
	"bytes"
	"cmp"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"net/url"

	"keyhop/server/api"
)

// androidPackage is both the app's package name and its custom URL scheme.
const androidPackage = "app.keyhop"

//go:embed oauth_callback.html
var callbackPageSource string

var callbackPageTemplate = template.Must(template.New("callback").Parse(callbackPageSource))

type callbackPage struct {
	IsAuthorized bool
	AppURL       template.URL
}

// GetOauthCallback renders a page that needs a tap, since Chrome blocks a redirect into an app
// without a user gesture.
func (h *handlers) GetOauthCallback(_ context.Context, request api.GetOauthCallbackRequestObject) (api.GetOauthCallbackResponseObject, error) {
	client, err := h.findClient(request.ID)
	if err != nil {
		return nil, err
	}
	query := selectCallbackParameters(request.Params)
	// Naming the package keeps the code from another app that claims the scheme.
	// Encode escapes # and ;, so no parameter can add a field to the intent.
	appURL := fmt.Sprintf("intent://oauth/%s?%s#Intent;scheme=%[3]s;package=%[3]s;end", client.ID(), query.Encode(), androidPackage)

	var body bytes.Buffer
	if err := callbackPageTemplate.Execute(&body, callbackPage{IsAuthorized: query.Has("code"), AppURL: template.URL(appURL)}); err != nil {
		return nil, fmt.Errorf("render callback page: %w", err)
	}
	return api.GetOauthCallback200TextHTMLResponse{Body: &body, ContentLength: int64(body.Len())}, nil
}

// selectCallbackParameters returns the state, with either a code or an error.
func selectCallbackParameters(parameters api.GetOauthCallbackParams) url.Values {
	query := url.Values{}
	if state := getValueOr(parameters.State, ""); state != "" {
		query.Set("state", state)
	}
	code, errorCode := getValueOr(parameters.Code, ""), getValueOr(parameters.Error, "")
	if code != "" && errorCode == "" {
		query.Set("code", code)
	} else {
		query.Set("error", cmp.Or(errorCode, "invalid_request"))
	}
	return query
}

func (h *handlers) GetAssetLinks(context.Context, api.GetAssetLinksRequestObject) (api.GetAssetLinksResponseObject, error) {
	if len(h.certificateFingerprints) == 0 {
		return api.GetAssetLinks200JSONResponse{}, nil
	}
	return api.GetAssetLinks200JSONResponse{{
		Relation: []string{"delegate_permission/common.handle_all_urls"},
		Target: api.AssetLinkTarget{
			Namespace:              "android_app",
			PackageName:            androidPackage,
			Sha256CertFingerprints: h.certificateFingerprints,
		},
	}}, nil
}
