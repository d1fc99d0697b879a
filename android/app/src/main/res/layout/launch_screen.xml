<?xml version="1.0" encoding="utf-8"?>
<!-- Continues the system splash screen of Android 12 and later, which shows the icon at the same size. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageView
        android:layout_width="160dp"
        android:layout_height="160dp"
        android:layout_gravity="center"
        android:contentDescription="@string/app_name"
        android:src="@drawable/launch_logo" />
</FrameLayout>
