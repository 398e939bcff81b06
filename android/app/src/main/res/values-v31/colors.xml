<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="widget_surface">@android:color/system_neutral1_10</color>
    <color name="widget_accent">@android:color/system_accent1_600</color>
    <color name="widget_text">@android:color/system_neutral2_700</color>
</resources>
