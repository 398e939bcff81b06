<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.85"
        android:scaleY="0.85"
        android:translateX="8.5"
        android:translateY="6.5">
        <path
            android:pathData="M32.5,47a14.5,14.5 0,1 0,29 0a14.5,14.5 0,1 0,-29 0M57.5,57.5L74,74L68.5,79.5M66,66L61.5,70.5"
            android:strokeWidth="6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M40,47a7,7 0,0 1,7 -7"
            android:strokeWidth="3.5"
            android:strokeColor="#9FD0FF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
