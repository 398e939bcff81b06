<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="tabs_background">#F2F2F7</color>
    <color name="widget_surface">#FFFFFF</color>
    <color name="widget_accent">#0066D6</color>
    <color name="widget_text">#44474E</color>
</resources>
