<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "timer" icon (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10,2H14 M12,14L15,11 M4,14a8,8 0,1 0,16 0a8,8 0,1 0,-16 0"
        android:strokeColor="#9A4312"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
