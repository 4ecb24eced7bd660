<?xml version="1.0" encoding="utf-8"?>
<!-- Widgets look these up by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/session_*,@drawable/widget_default_pond" />
