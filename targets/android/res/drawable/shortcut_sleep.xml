<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="#E2E3F6" />
            <size android:width="48dp" android:height="48dp" />
        </shape>
    </item>
    <item>
        <inset android:drawable="@drawable/session_sleep" android:inset="12dp" />
    </item>
</layer-list>
