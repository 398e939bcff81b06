<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="tabs_background">#1C1C1E</color>
    <color name="widget_surface">#1D2026</color>
    <color name="widget_accent">#A8C8FF</color>
    <color name="widget_text">#C4C6D0</color>
</resources>
