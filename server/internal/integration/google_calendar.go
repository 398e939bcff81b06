package integration

import (
	"cmp"
	"context"
	"net/url"
	"strings"
	"time"

	"keyhop/server/api"
)

const (
	calendarHorizon = 90 * 24 * time.Hour
	// calendarFields keeps descriptions and attendees' addresses off this server.
	calendarFields = "kind,nextPageToken,items(id,recurringEventId,status,eventType,summary,location,htmlLink,start,end,attendees(self,responseStatus))"
)

type googleCalendar struct{ google }

func (googleCalendar) getDescriptor() descriptor {
	return newGoogleDescriptor(api.IntegrationIDGoogleCalendar, "https://www.googleapis.com/calendar/v3", "calendar.events.readonly")
}

func (googleCalendar) listCollections(_ context.Context, client *apiClient, since time.Time) ([]collection, error) {
	fetchEvents := func(ctx context.Context, cursor string) (page, error) {
		query := url.Values{
			"singleEvents": {"true"},
			"orderBy":      {"startTime"},
			// timeMin bounds an event's end, so an ongoing event is listed.
			"timeMin":      {since.UTC().Format(time.RFC3339)},
			"timeMax":      {since.Add(calendarHorizon).UTC().Format(time.RFC3339)},
			"maxResults":   {"1000"},
			"maxAttendees": {"1"},
			"fields":       {calendarFields},
			"pageToken":    {cursor},
		}
		var response googleList[calendarEvent]
		if err := client.getJSON(ctx, "/calendars/primary/events", query, &response); err != nil {
			return page{}, err
		}
		return response.toPage(calendarEvent.toItem), nil
	}
	return []collection{fetchEvents}, nil
}

type calendarEvent struct {
	ID               string
	RecurringEventID string
	Status           string
	EventType        string
	Summary          string
	Location         string
	HTMLLink         string
	Start, End       calendarTime
	Attendees        []struct {
		Self           bool
		ResponseStatus string
	}
}

// calendarTime has a Date for an all-day event and a DateTime otherwise.
type calendarTime struct {
	Date     string
	DateTime time.Time
}

func (t calendarTime) hasDate() bool {
	_, err := time.Parse(time.DateOnly, t.Date)
	return err == nil
}

func (e calendarEvent) isDeclined() bool {
	for _, attendee := range e.Attendees {
		if attendee.Self && attendee.ResponseStatus == "declined" {
			return true
		}
	}
	return false
}

// toItem returns the zero item for an event that is not worth a shortcut.
func (e calendarEvent) toItem() api.IntegrationItem {
	if e.Status == "cancelled" || e.EventType == "workingLocation" || e.isDeclined() {
		return api.IntegrationItem{}
	}
	item := api.IntegrationItem{
		// A series has one ID, so only its next instance is kept, and a pin outlives that instance.
		ID:     cmp.Or(e.RecurringEventID, e.ID),
		Kind:   api.IntegrationItemKindEvent,
		Title:  cmp.Or(strings.TrimSpace(e.Summary), "(No title)"),
		Detail: e.Location,
		WebURL: e.HTMLLink,
	}
	switch {
	case e.Start.hasDate() && e.End.hasDate():
		item.StartDate, item.EndDate = e.Start.Date, e.End.Date
	case !e.Start.DateTime.IsZero() && !e.End.DateTime.IsZero():
		item.StartsAt, item.EndsAt = e.Start.DateTime.UnixMilli(), e.End.DateTime.UnixMilli()
	default:
		return api.IntegrationItem{}
	}
	return item
}
