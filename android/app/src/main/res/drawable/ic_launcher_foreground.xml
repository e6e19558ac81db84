<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M37,34h31a7,7 0 0 1 7,7V53.28A13.5,13.5 0 0 0 54.46,68H37a7,7 0 0 1 -7,-7V41a7,7 0 0 1 7,-7z" />
    <path
        android:fillColor="#4652D0"
        android:pathData="M39.5,39a4.5,4.5 0 0 1 4.5,4.5a4.5,4.5 0 0 1 -4.5,4.5a4.5,4.5 0 0 1 -4.5,-4.5a4.5,4.5 0 0 1 4.5,-4.5z" />
    <path
        android:fillColor="#B4BBFF"
        android:pathData="M48.75,41.75h11.5a1.75,1.75 0 0 1 1.75,1.75a1.75,1.75 0 0 1 -1.75,1.75h-11.5a1.75,1.75 0 0 1 -1.75,-1.75a1.75,1.75 0 0 1 1.75,-1.75z" />
    <path
        android:fillColor="#B4BBFF"
        android:pathData="M36.75,52h15.5a1.75,1.75 0 0 1 1.75,1.75a1.75,1.75 0 0 1 -1.75,1.75h-15.5a1.75,1.75 0 0 1 -1.75,-1.75a1.75,1.75 0 0 1 1.75,-1.75z" />
    <path
        android:fillColor="#B4BBFF"
        android:pathData="M36.75,58.5h10.5a1.75,1.75 0 0 1 1.75,1.75a1.75,1.75 0 0 1 -1.75,1.75h-10.5a1.75,1.75 0 0 1 -1.75,-1.75a1.75,1.75 0 0 1 1.75,-1.75z" />
    <path
        android:fillColor="#1C2260"
        android:pathData="M67.5,53a11.5,11.5 0 0 1 11.5,11.5a11.5,11.5 0 0 1 -11.5,11.5a11.5,11.5 0 0 1 -11.5,-11.5a11.5,11.5 0 0 1 11.5,-11.5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M64.5,58.25h6a2,2 0 0 1 2,2v9.9a0.8,0.8 0 0 1 -1.25,0.66l-3.75,-2.6l-3.75,2.6a0.8,0.8 0 0 1 -1.25,-0.66v-9.9a2,2 0 0 1 2,-2z" />
</vector>
