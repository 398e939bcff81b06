package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

// formatEvent returns an all-day event with fields added, or replacing those of the same name.
func formatEvent(fields string) string {
	return fmt.Sprintf(`{"htmlLink":"https://g.example/e","start":{"date":"2027-03-02"},"end":{"date":"2027-03-03"},%s}`, fields)
}

func listEvents(t *testing.T, events ...string) api.IntegrationItems {
	return requireSnapshot(t, api.IntegrationIDGoogleCalendar, fixtures{
		"/calendars/primary/events": `{"kind":"list","items":[` + strings.Join(events, ",") + `]}`,
	})
}

func TestCalendarMapsTimedEvent(t *testing.T) {
	snapshot := listEvents(t, `{"id":"e","summary":"Review","location":"Studio 2","htmlLink":"https://g.example/e",
		"start":{"dateTime":"2027-03-01T15:30:00+05:30"},"end":{"dateTime":"2027-03-01T11:00:00Z"}}`)

	assert.Equal(t, []api.IntegrationItem{{
		ID: "event:e", Kind: "event", Title: "Review", Detail: "Studio 2", WebURL: "https://g.example/e",
		StartsAt: testSince.Add(time.Hour).UnixMilli(), EndsAt: testSince.Add(2 * time.Hour).UnixMilli(),
	}}, snapshot.Items)
}

func TestCalendarKeepsDatesOfAllDayEvent(t *testing.T) {
	assert.Equal(t, []api.IntegrationItem{{
		ID: "event:e", Kind: "event", Title: "Offsite", WebURL: "https://g.example/e", StartDate: "2027-03-02", EndDate: "2027-03-03",
	}}, listEvents(t, formatEvent(`"id":"e","summary":"Offsite"`)).Items)
}

func TestCalendarTitlesEventWithoutSummary(t *testing.T) {
	assert.Equal(t, []string{"(No title)"}, getTitles(listEvents(t, formatEvent(`"id":"e"`))))
}

func TestCalendarKeepsNextAttendedInstanceUnderSeriesID(t *testing.T) {
	snapshot := listEvents(t,
		formatEvent(`"id":"s_1","recurringEventId":"s","summary":"Declined","attendees":[{"self":true,"responseStatus":"declined"}]`),
		formatEvent(`"id":"s_2","recurringEventId":"s","summary":"Next","attendees":[{"responseStatus":"declined"}]`),
		formatEvent(`"id":"s_3","recurringEventId":"s","summary":"Later"`),
	)

	require.Equal(t, []string{"Next"}, getTitles(snapshot))
	assert.Equal(t, "event:s", snapshot.Items[0].ID)
}

func TestCalendarSkipsUnusableEntries(t *testing.T) {
	snapshot := listEvents(t,
		`null`,
		`{"id":"no-time","htmlLink":"https://g.example/e","start":null}`,
		formatEvent(`"id":"invalid-date","start":{"date":"soon"}`),
		formatEvent(`"id":"deleted","status":"cancelled"`),
		formatEvent(`"id":"home","eventType":"workingLocation"`),
	)

	assert.Empty(t, snapshot.Items)
}

func TestCalendarPagesPastEmptyPage(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDGoogleCalendar, fixtures{
		"/calendars/primary/events":             `{"kind":"list","nextPageToken":"2"}`,
		"/calendars/primary/events pageToken=2": `{"kind":"list","items":[` + formatEvent(`"id":"e","summary":"Offsite"`) + `]}`,
	})

	assert.Equal(t, []string{"Offsite"}, getTitles(snapshot))
}

func TestCalendarRequestsNinetyDaysFromSince(t *testing.T) {
	queries := make(chan url.Values, 1)

	requireSnapshot(t, api.IntegrationIDGoogleCalendar, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		queries <- request.URL.Query()
		respondWith(http.StatusOK, `{"kind":"list"}`)(writer, request)
	}))

	query := <-queries
	assert.Equal(t, "2027-03-01T09:00:00Z", query.Get("timeMin"))
	assert.Equal(t, "2027-05-30T09:00:00Z", query.Get("timeMax"))
}
