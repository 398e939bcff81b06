<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="search"
        android:shortcutShortLabel="@string/search_shortcut_label">
        <intent
            android:action="app.keyhop.action.OVERLAY"
            android:targetClass="app.keyhop.entry.EntryActivity"
            android:targetPackage="app.keyhop" />
    </shortcut>
</shortcuts>
