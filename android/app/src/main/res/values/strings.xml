<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Keyhop</string>
    <string name="overlay_label">Keyhop search</string>
    <string name="pick_label">Keyhop result</string>
    <string name="search_shortcut_label">Search</string>
    <string name="selected_text_label">Search with Keyhop</string>
    <string name="share_label">New shortcut</string>
    <string name="widget_description">Search your phone from the home screen</string>
    <string name="widget_hint">Search your phone</string>
</resources>
