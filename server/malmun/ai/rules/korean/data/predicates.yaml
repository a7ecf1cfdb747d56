placeholder: 가
