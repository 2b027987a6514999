<resources>
    <bool name="is_portrait_only">true</bool>
</resources>
