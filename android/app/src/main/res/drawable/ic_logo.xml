<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group
        android:translateX="-23"
        android:translateY="-26">
        <path
            android:pathData="M32.5,47a14.5,14.5 0,1 0,29 0a14.5,14.5 0,1 0,-29 0M57.5,57.5L74,74L68.5,79.5M66,66L61.5,70.5"
            android:strokeWidth="6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M40,47a7,7 0,0 1,7 -7"
            android:strokeWidth="3.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
