<resources>
    <bool name="is_portrait_only">false</bool>
</resources>
